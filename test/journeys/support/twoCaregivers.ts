/** Sync journeys run on the real clock, like the server, so their child's age is counted from today. */
export const THREE_YEAR_OLD = {
  birthDate: new Date(Date.now() - 1100 * 86_400_000).toISOString().slice(0, 10),
  weight: '14',
};

/** Mum has created a family with Ada in it. The second phone is a fresh install. */
export async function familyAndNewPhone(newPhone, options) {
  const [mum, second] = await Promise.all([newPhone({ now: null }), newPhone({ now: null, ...options })]);
  await mum.start(THREE_YEAR_OLD);
  return { mum, second, code: await mum.createFamily('Mum') };
}

export async function twoCaregivers(newPhone, options) {
  const { mum, second: dad, code } = await familyAndNewPhone(newPhone, options);
  await dad.joinAtFirstLaunch(code, 'Dad');
  return { mum, dad, code };
}
