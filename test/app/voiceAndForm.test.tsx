import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { recordWeight } from '../../src/data/services/children';
import { deleteEntry } from '../../src/data/services/entries';
import { HOUR } from '../../src/domain/time';
import { HostContext, ServicesContext } from '../../src/ui/hooks/appContext';
import { createQueryClient } from '../../src/ui/hooks/queries';
import { useDoseForm } from '../../src/ui/screens/dose/useDoseForm';
import { liquid, seeded } from '../support/builders';
import { testPhone } from '../support/testPhone';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

/** What Log Medicine would save on its second tap, with no typing and no reason. */
async function secondTap(phone, childId, medicine) {
  const [overview, queryClient] = [await phone.overview(childId), await createQueryClient(phone)];
  const wrapper = ({ children }) => (
    <HostContext value={phone}>
      <ServicesContext value={phone}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Form">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>
    </HostContext>
  );
  const { result, unmount } = renderHook(() => useDoseForm(overview, { childId, medicine }), { wrapper });
  const { amount, mg, check, values } = result.current;
  unmount();
  return amount && check.level === 'clear' ? [{ ...values.strength, volumeMl: amount, mg }] : [];
}

test('voice saves exactly what the form would save in two taps', async () => {
  const medicines = fc.constantFrom('paracetamol', 'paracetamol', 'ibuprofen');
  const steps = fc.record({
    dose: fc.record({
      medicine: medicines,
      strength: fc.constantFrom(liquid(100, 5), liquid(200, 5)),
      amount: fc.constantFrom(1, 2.5, 5, 9),
    }),
    thenDeleted: fc.constantFrom(false, false, false, true),
    hoursPass: fc.constantFrom(1, 4, 4, 6, 9, 170),
  });
  const outcomes = { saved: 0, refused: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { maxLength: 6 }),
      medicines,
      fc.constantFrom(4.5, 8, 10, 12),
      async (history, medicine, weightKg) => {
        const phone = await testPhone();
        const ada = await phone.addChild();
        for (const { dose, thenDeleted, hoursPass } of history) {
          const saved = await phone.dose(ada, dose);
          if (thenDeleted) await phone.run(deleteEntry, 'doses', saved.dose.id);
          phone.world.now += hoursPass * HOUR;
        }
        await phone.run(recordWeight, ada, weightKg);

        const expected = await secondTap(phone, ada, medicine);
        await phone.assistant({ id: 'spoken', expiresAt: Infinity, command: 'logDose', medicine });
        expect((await phone.records()).doses.filter(({ id }) => id === 'spoken')).toMatchObject(expected);
        outcomes[expected.length ? 'saved' : 'refused'] += 1;
      },
    ),
    seeded(120),
  );
  expect(Math.min(outcomes.saved, outcomes.refused)).toBeGreaterThan(10);
});
