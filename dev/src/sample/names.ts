import {nth} from './ids';

const NAMES = [
  {
    given: ['Hamza', 'Khadija', 'Mehdi', 'Imane', 'Othmane', 'Sanaa', 'Réda'],
    family: ['Tazi', 'El Fassi', 'Ouazzani', 'Chraïbi', 'Aït Lahcen'],
  },
  {
    given: ['يوسف', 'مريم', 'أنس', 'هاجر', 'إلياس', 'زينب', 'عمر'],
    family: ['العلمي', 'الإدريسي', 'بنجلون', 'الصقلي', 'أمزيان'],
  },
] as const;

export function inventedName(index: number): string {
  const {given, family} = nth(NAMES, index);
  return `${nth(given, index)} ${nth(family, index)}`;
}
