import { findChildLockProblems, type ChildLockSources } from './childLockModule';

const signature = '- (void)isEnabled:(RCTPromiseResolveBlock)resolve';
const validSources: ChildLockSources = {
  javaSpec: 'public abstract void isEnabled(Promise promise);',
  objectiveCSpec: signature,
  moduleProviders: '@"ChildLock": @"CTTChildLock",',
  kotlinModule: 'override fun isEnabled(promise: Promise) {}',
  mainApplication: 'packages.apply { add(ChildLockPackage()) }',
  objectiveCModule: `@implementation CTTChildLock\n${signature}`,
};

test('accepts a module that is implemented and registered on both platforms', () => {
  expect(findChildLockProblems(validSources)).toEqual([]);
});

test.each([
  ['Kotlin module does not implement isEnabled', { kotlinModule: '' }],
  ['Objective-C++ module does not implement', { objectiveCModule: '@implementation CTTChildLock' }],
  ['does not register ChildLockPackage', { mainApplication: '' }],
  ['does not map ChildLock to CTTChildLock', { moduleProviders: '@"ChildLock": @"Other",' }],
])('reports "%s"', (message, change) => {
  const problems = findChildLockProblems({ ...validSources, ...change });
  expect(problems).toEqual([expect.stringContaining(message)]);
});
