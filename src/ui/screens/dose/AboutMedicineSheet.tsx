import type { Medicine } from '../../../domain/records';
import { medicineWord } from '../../../i18n/dosePhrases';
import { useWords } from '../../hooks/appContext';
import { Bullets } from '../../primitives/Bullets';
import { Sheet } from '../../primitives/Sheet';

const FOR_BOTH = ['remedies', 'vomited', 'alternating', 'longerGap'] as const;
const POINTS = { paracetamol: FOR_BOTH, ibuprofen: ['notWith', 'askWith', ...FOR_BOTH] } as const;

export function AboutMedicineSheet({ medicine, onClose }: { medicine: Medicine; onClose(): void }) {
  const words = useWords();
  return (
    <Sheet title={words.t('about.title', { medicine: medicineWord(words, medicine) })} onClose={onClose}>
      <Bullets tone="accent" items={POINTS[medicine].map((point) => words.t(`about.${point}`))} />
    </Sheet>
  );
}
