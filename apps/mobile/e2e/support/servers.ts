/** E2E_PREVIEW_URL and E2E_API_URL name running servers. Playwright starts those that are unset. */
export const previewUrl = new URL(
  process.env.E2E_PREVIEW_URL ?? `http://localhost:${process.env.E2E_PREVIEW_PORT ?? 8392}`,
);

export const apiUrl = new URL(
  process.env.E2E_API_URL ?? `http://127.0.0.1:${process.env.E2E_API_PORT ?? 8082}`,
);
