import { execFileSync } from 'node:child_process';

const LAZY_PACKAGES = [
  '@apple/app-store-server-library',
  '@napi-rs/canvas',
  'cheerio',
  'docx',
  'fontkit',
  'h264-mp4-encoder',
  'nodemailer',
  'passkit-generator',
  'pdfkit',
  'pptxgenjs',
];

/** Imports `modulePaths` in a new process, and returns those of LAZY_PACKAGES that it compiled. */
function listLoadedLazyPackages(modulePaths) {
  const script = `
    import { Session } from 'node:inspector';
    const session = new Session();
    session.connect();
    session.on('Debugger.scriptParsed', ({ params }) => console.log(params.url));
    session.post('Debugger.enable');
    for (const path of process.argv.slice(1)) await import(path);`;
  const args = ['--no-warnings', '--input-type=module', '--eval', script, ...modulePaths];
  const scriptUrls = execFileSync(process.execPath, args, { cwd: __dirname, encoding: 'utf8' });
  return LAZY_PACKAGES.filter((name) => scriptUrls.includes(`/node_modules/${name}/`));
}

test('the entry and the site’s routes load no report, video or wallet library', () => {
  expect(listLoadedLazyPackages(['../index.cjs', './handlers/createSiteApp.js'])).toEqual([]);
});

test('a renderer loads only its own library', () => {
  expect(listLoadedLazyPackages(['./renderers/wallet/renderApplePass.js'])).toEqual([
    'passkit-generator',
  ]);
});
