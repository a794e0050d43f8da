// The ports differ from those of `npm run dev`, so both can run at once.
export const API_PORT = process.env.E2E_API_PORT ?? '8001';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8082';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const DATABASE_NAME = `enxuto_e2e_${API_PORT}`;
