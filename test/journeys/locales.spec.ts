import { at } from '../support/builders';
import { expect, test } from './support/test';

for (const locale of ['de-DE', 'en-DE']) {
  test(`${locale}: a comma and a dot both work, and numbers are shown with a comma`, async ({ newPhone }) => {
    const phone = await newPhone({ locale, timezoneId: 'Europe/Berlin' });
    await phone.start({ birthDate: '2025-01-01', weight: '12,5' });
    await phone.logReading({ degrees: '38,5' });
    await phone.logDose({ amount: '2,5' });
    await phone.logDose({ medicine: 'ibuprofen', amount: '0.5' });
    await phone.showsChild('12,5 kg');
    await expect(phone.part('fever-status')).toContainText('38,5 °C');
    await expect(phone.card('paracetamol')).toContainText(/Next at 15:00.*Last: 60 mg at 11:00/);
    await expect(phone.card('ibuprofen')).toContainText('Last: 10 mg');
  });
}

test('en-US: Fahrenheit, a 12-hour clock, both names, and ibuprofen from 6 months', async ({ newPhone }) => {
  const phone = await newPhone({ locale: 'en-US', timezoneId: 'America/New_York', now: at('15:00') });
  await phone.start({ birthDate: '2026-08-01', weight: '7' });
  await phone.logReading({ degrees: '101.3' });
  await expect(phone.part('fever-status')).toContainText('101.3 °F');
  await expect(phone.card('ibuprofen')).toContainText(/Ask a doctor first.*Under 6 months old/);
  await phone.logDose({ strength: '160 mg in 5 mL', amount: '0,5' });
  await expect(phone.card('paracetamol')).toContainText(
    /^Acetaminophen \(paracetamol\).*Next at 2:00\sPM.*Last: 16 mg/,
  );
});
