const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';
const PRODUCTION_PORT_OFFSET = 1000;

const developmentPort = Number(process.env.PREVIEW_PORT ?? 5183);

function createServer(mode: 'development' | 'production', port: number) {
  const options = `${VITE_OPTIONS} --outDir ../dist/preview-${mode}`;
  return {
    command: [
      `vite build ${options} --mode ${mode} --minify false`,
      `vite preview ${options} --host 127.0.0.1 --port ${port} --strictPort`,
    ].join(' && '),
    env: {NODE_ENV: mode},
    url: `http://127.0.0.1:${port}`,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  };
}

/** One bundle loads several times faster than Vite's separate modules, and this one keeps React's warnings. */
export const DEVELOPMENT_SERVER = createServer('development', developmentPort);

export const PRODUCTION_SERVER = createServer(
  'production',
  developmentPort + PRODUCTION_PORT_OFFSET,
);
