import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  logLevel: 'warn',
  build: {
    // A few editors load the tool and cache it, so one chunk is enough.
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    // The libraries' "use client" directives have no meaning without server components.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
