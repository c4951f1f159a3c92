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
