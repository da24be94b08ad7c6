// Writes the licences that the About screen shows: the app's assets and its direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/about/licenses.json');

interface License {
  name: string;
  text: string;
}

/** Joins the lines of each paragraph, so that the text wraps to the screen's width. */
function readLicenseText(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8')
    .replace(/^-{3,}/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageLicense(name: string): License {
  const directory = path.join('node_modules', name);
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, directory)).find((candidate) =>
    /^licen[cs]e/i.test(candidate),
  );
  if (fileName) return { name, text: readLicenseText(path.join(directory, fileName)) };

  // Some packages publish no licence file and only name their licence.
  const manifestPath = path.join(ROOT_DIRECTORY, directory, 'package.json');
  const { license, author } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  return { name, text: `${license} License\n\nCopyright (c) ${author}` };
}

const licenses: License[] = [
  { name: 'Fredoka', text: readLicenseText('assets/fonts/Fredoka-OFL.txt') },
  { name: 'Nunito', text: readLicenseText('assets/fonts/Nunito-OFL.txt') },
  { ...readPackageLicense('@phosphor-icons/core'), name: 'Phosphor Icons' },
  {
    name: 'FluidR3 SoundFont',
    text: 'The music and sounds were rendered with FluidR3.\n\nMIT License\n\nCopyright (c) 2000-2002, 2008 Frank Wen',
  },
  {
    name: 'CMU ARCTIC SLT voice',
    text: 'The bundled voice clips were synthesised with Festival and the CMU ARCTIC SLT HTS voice.\n\nCopyright (c) 2003 Carnegie Mellon University\n\nCopyright (c) 2001-2010 Nagoya Institute of Technology\n\nCopyright (c) 2001-2008 Tokyo Institute of Technology',
  },
  ...Object.keys(dependencies).map(readPackageLicense),
];

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
