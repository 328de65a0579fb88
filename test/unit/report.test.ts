import { sampleFamily } from '../../dev/tools/sampleFamily';
import { reportAsPage, reportAsText } from '../../src/data/report/reportFiles';
import { writeReport } from '../../src/i18n/report';
import { at } from '../support/builders';
import { testPhone } from '../support/testPhone';

const reportFor = async (phone, childId) =>
  writeReport(phone.words, await phone.overview(childId), 'C', phone.world.now);

test('the report gives the key facts, the days and the entries of one child', async () => {
  const phone = await testPhone({ now: at('15:15') });
  await phone.restore(sampleFamily(phone.world.now));
  const { text } = reportAsText(await reportFor(phone, 'ada'), phone.words);
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'Fever report: Ada',
      '4 years 3 months · born 2 October 2022',
      'Weight: 16 kg, 20 December 2026',
      'Fever began: Fri 8 Jan, 19:15',
      'Peak: 39.6 °C, Sun 10 Jan, 05:15 (ear)',
      'Latest reading: 39.2 °C, Mon 11 Jan, 14:51 (ear)',
      'Last ibuprofen: 160 mg, Sun 10 Jan, 20:00',
      '  Paracetamol: 3 doses · 720 mg · 45 mg/kg',
      'Sat 9 Jan, 19:09 | Paracetamol 240 mg | 10 mL of 120 mg/5 mL · Outside the limits, reason: Already given | Mum',
    ]),
  );
  expect(text).toMatch(/Europe\/London[^]*by caregivers/);
  expect(text).not.toMatch(/Ben|left ear/);
});

test('names and notes stay text in the page, and stay out of its file name', async () => {
  const phone = await testPhone();
  const id = await phone.addChild({ name: '</title><script>../{{x}} $t(app.name)' });
  await phone.reading(id, 39, { note: '<img src=x onerror="alert(1)"> & more' });
  const { name, text } = reportAsPage(await reportFor(phone, id), phone.words);
  expect(name).toBe('feverlight-report-2027-01-11.html');
  expect(text).not.toMatch(/<script|<img|https?:/);
  expect(text).toContain('&lt;script&gt;../{{x}} $t(app.name)');
  expect(text).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt; &amp; more');
});

test('an excess that straddles midnight is among the key facts', async () => {
  const phone = await testPhone();
  const ada = await phone.addChild();
  for (const time of [at('22:00', -1), at('02:00')])
    await phone.dose(ada, { amount: 20, time: { at: time } });
  expect((await reportFor(phone, ada)).facts).toContainEqual({
    label: 'Over the daily limit: paracetamol',
    value: '960 mg',
    detail: '96 mg/kg · 24 h to Mon 11 Jan, 02:00',
  });
});
