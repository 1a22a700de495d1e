/** The development API listens on the same host as Expo, one port higher. */
export function deriveApiBaseUrl(expoHost: string): string {
  const { hostname, port } = new URL(`http://${expoHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}
