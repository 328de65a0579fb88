/** A small seeded generator (Park and Miller's), from 0 to 1. */
export function randomFrom(seed) {
  let state = (seed * 2654435761) % 2147483647 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const HOUR = 3_600_000;

/**
 * A backup of two children who never get well, with an entry about every two hours, back from five
 * hours ago. A longer history reaches further back. Paracetamol is allowed and can be repeated.
 */
export function generatedHistory(count, now, seed = 1) {
  const random = randomFrom(seed);
  const iso = (at) => new Date(at).toISOString();
  const children = ['Ada', 'Ben'].map((name, index) => ({
    id: name.toLowerCase(),
    name,
    birthDate: iso(now - (13 + index) * 8766 * HOUR).slice(0, 10),
    weightKg: 45,
    createdAt: iso(now - 9 * HOUR),
    updatedAt: iso(now - 9 * HOUR),
  }));
  const [readings, doses] = [[], []];
  for (let index = 0, at = now - 5 * HOUR; index < count; index++, at -= (1.5 + random()) * HOUR) {
    const id = [1, 2, 3, 4].map(() => random().toString(16).slice(2, 10)).join('-');
    const entry = {
      id,
      childId: children[index % 2].id,
      updatedAt: iso(at),
      note: random() < 0.2 ? 'Restless, but drinking' : null,
    };
    if (index % 7 < 2) {
      const medicine =
        index % 21 < 14
          ? { medicine: 'paracetamol', strengthMgPerMl: 50 }
          : { medicine: 'ibuprofen', strengthMgPerMl: 20 };
      doses.push({ ...entry, ...medicine, volumeMl: 10, givenAt: iso(at) });
    } else
      readings.push({
        ...entry,
        valueC: Math.round(365 + random() * 33) / 10,
        method: 'ear',
        takenAt: iso(at),
      });
  }
  const medicineSettings = children.map(({ id }) => ({
    childId: id,
    medicine: 'paracetamol',
    lastStrengthMgPerMl: 50,
  }));
  return { formatVersion: 1, exportedAt: iso(now), children, readings, doses, medicineSettings };
}
