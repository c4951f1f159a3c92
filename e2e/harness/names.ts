import type { Schema } from './schema';

const NAMES: Record<Schema<'Role'>, string[]> = {
  teacher: ['Olena Kovalenko', 'Andrii Melnyk', 'Nataliia Savchenko', 'Ihor Kravets'],
  mentor: ['Iryna Bondarenko', 'Taras Hnatiuk', 'Oksana Lytvyn'],
  student: [
    'Sofiia Marchenko',
    'Maksym Tkachenko',
    'Anna Shevchuk',
    'Danylo Boiko',
    'Mariia Lysenko',
    'Artem Moroz',
    'Viktoriia Rudenko',
    'Nazar Polishchuk',
    'Yeva Klymenko',
    'Tymofii Pavlenko',
    'Zlata Kuzmenko',
    'Bohdan Oliinyk',
    'Polina Havryliuk',
    'Matvii Sydorenko',
    'Daryna Karpenko',
    'Denys Romaniuk',
    'Kateryna Mazur',
    'Illia Vasylenko',
    'Milana Demchenko',
    'Roman Kushnir',
    'Veronika Tarasiuk',
    'Yaroslav Panchenko',
    'Ulyana Fedorenko',
    'Kyrylo Zinchenko',
  ],
};

/** Returns a display name that differs from those of the neighbouring indexes. */
export function getDisplayName(role: Schema<'Role'>, index: number): string {
  return NAMES[role][index % NAMES[role].length];
}

/** Returns a portrait from 1 to 6. Both the names and the portraits alternate female and male. */
export function getPortraitNumber(displayName: string): number {
  const studentIndex = NAMES.student.indexOf(displayName);
  if (studentIndex >= 0) return ((studentIndex + 2) % 6) + 1;
  return NAMES.teacher.indexOf(displayName) % 2 === 1 ? 6 : 1;
}
