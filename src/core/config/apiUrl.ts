if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("EXPO_PUBLIC_API_URL is not set: set it to the server's address in .env.");
}

export const API_URL: string = process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');

/** Resolves a `path` that the API returns, such as a photo's, to an absolute URL. */
export function resolveApiUrl(path: string): string {
  return `${API_URL}${path}`;
}
