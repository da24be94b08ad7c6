import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatResults } from './formatResults';
import { normalizeName } from './normalize';
import { parseQuery } from './parseQuery';
import type { Candidate } from './place';
import { rankCandidates } from './rankCandidates';

function createCandidate(name: string, overrides: Partial<Candidate>): Candidate {
  const keywords = { names: [normalizeName(name)], categories: [], locality: '', region: '' };
  const location = { lat: 0, lon: 0, street: null, district: null, town: 'Town' };
  return {
    id: 1,
    kind: 'venue',
    importance: 0.2,
    name,
    keywords,
    addresses: null,
    ...location,
    ...overrides,
  };
}

function getLabels(text: string, candidates: Candidate[], size = 10): string[] {
  const ranked = rankCandidates(parseQuery(text), candidates, { lat: 0, lon: 0 });
  return formatResults(ranked, size).map(({ properties }) => properties.label);
}

test('gives the last rank to a distant town that nearer matches outrank', () => {
  const cafes = ['A', 'B', 'C'].map((street, index) =>
    createCandidate('Rome', { street, lat: index / 100 }),
  );
  const town = createCandidate('Rome', {
    kind: 'settlement',
    importance: 0.5,
    town: 'Georgia',
    lon: 80,
  });
  assert.deepEqual(getLabels('Rome', [...cafes, town], 3), [
    'Rome, A, Town',
    'Rome, B, Town',
    'Rome, Georgia',
  ]);
});

test('adds the district to a label that is already used', () => {
  const streets = ['North', 'South'].map((district, index) =>
    createCandidate('Mill Lane', { kind: 'street', district, lat: index / 10 }),
  );
  assert.deepEqual(getLabels('Mill Lane', streets), ['Mill Lane, Town', 'Mill Lane, South, Town']);
});

test('ranks a whole name above a longer name that starts with it', () => {
  const candidates = [createCandidate('Newtonmore', {}), createCandidate('Newton', { lat: 0.01 })];
  assert.deepEqual(getLabels('Newton', candidates), ['Newton, Town', 'Newtonmore, Town']);
});
