/** Loads the provider that a setting names, by package name, absolute path or file URL. */
export async function loadSender<Sender>(moduleName: string): Promise<Sender> {
  const { sender } = (await import(moduleName)) as { sender?: Sender };
  if (!sender) throw new Error(`${moduleName} has no export named "sender"`);
  return sender;
}
