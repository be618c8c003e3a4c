/** Loads the provider that a setting names, by package name, absolute path or file URL. */
export async function loadProvider<Provider>(
  moduleName: string,
  exportName: 'sender' | 'source',
): Promise<Provider | undefined> {
  if (!moduleName) return undefined;
  const { [exportName]: provider } = (await import(moduleName)) as Record<string, Provider>;
  if (!provider) throw new Error(`${moduleName} has no export named "${exportName}"`);
  return provider;
}
