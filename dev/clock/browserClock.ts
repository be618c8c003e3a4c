// Added to the app's page by the dev server, to keep `Date` with the desk's clock.

let lead = Number(document.currentScript?.dataset.lead);

const RealDate = Date;
const now = (): number => RealDate.now() + lead;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, subclass): object =>
    Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
  get: (target, key): unknown => (key === 'now' ? now : Reflect.get(target, key)),
});

setInterval(async () => {
  const response = await fetch('/_desk/lead').catch(() => undefined);
  if (response?.ok) lead = Number(await response.text());
}, 1000);
