/** The path of every document in the database whose path or contents hold any of the texts. */
export async function documentsHolding(db, ...texts) {
  const holds = (document) => {
    const whole = JSON.stringify([document.ref.path, document.data()]).toLowerCase();
    return texts.some((text) => whole.includes(text.toLowerCase()));
  };
  async function within(collection) {
    const { docs } = await collection.get();
    const below = await Promise.all((await collection.listDocuments()).map(under));
    return [...docs.filter(holds).map(({ ref }) => ref.path), ...below.flat()];
  }
  const under = async (parent) =>
    (await Promise.all((await parent.listCollections()).map(within))).flat();
  return under(db);
}
