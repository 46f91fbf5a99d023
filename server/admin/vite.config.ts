import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  logLevel: 'warn',
  // Files of domain/ would otherwise use the app's tsconfig.json, which needs the app's packages.
  tsconfig: 'tsconfig.json',
  build: {
    // A few editors load the tool and cache it, so one chunk is enough.
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // The libraries' "use client" directives have no meaning without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
