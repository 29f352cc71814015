export async function openConfigurator(app, { prospectName = 'Priya Raman', modelName }) {
  await app.openProspect(prospectName);
  await app.pressButton('Configure');
  await app.pressButton(new RegExp(`^${modelName} ·`));
}

export const toggleExtra = (app, name) =>
  app.getControl('checkbox', new RegExp(`^${name}`)).click();

/** Chooses Sport, Atlantic Blue and the tow bar, which total 41,657.50 on a Terra at 5% off. */
export async function chooseSportOptions(app) {
  await app.chooseOption(/^Sport/);
  await app.chooseOption(/^Atlantic Blue/);
  await toggleExtra(app, 'Tow bar');
}

export async function saveConfiguredQuote(app) {
  await app.pressButton('Review quote');
  await app.pressButton('Save quote');
}
