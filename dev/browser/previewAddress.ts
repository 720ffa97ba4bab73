export const PREVIEW_PORT = Number(process.env.PORT ?? 8081);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
