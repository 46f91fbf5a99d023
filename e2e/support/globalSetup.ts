import { execSync } from 'node:child_process';

export default function buildBundle(): void {
  // Metro runs in its own process, because Playwright's module hooks would transform it.
  if (!process.env.REUSE_BUNDLE) {
    execSync('npx tsx dev/commands/buildPreview.ts', { stdio: 'inherit' });
    execSync('npm run --silent build:admin --prefix server', { stdio: 'inherit' });
  }
}
