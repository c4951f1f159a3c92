import { Asset } from 'expo-asset';

import { useSession } from '@/lib/session';

const PORTRAIT_KEY = 'klasno.dev.portrait';

// The odd numbers are girls and the even numbers are boys.
const PORTRAITS: number[] = [
  require('../../portraits/portrait-1.svg'),
  require('../../portraits/portrait-2.svg'),
  require('../../portraits/portrait-3.svg'),
  require('../../portraits/portrait-4.svg'),
  require('../../portraits/portrait-5.svg'),
  require('../../portraits/portrait-6.svg'),
];

export interface Portrait {
  room: HTMLImageElement;
  person: HTMLImageElement;
}

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

function selectPortraitIndex(): number {
  const storedNumber = Number(localStorage.getItem(PORTRAIT_KEY));
  if (storedNumber >= 1 && storedNumber <= PORTRAITS.length) return storedNumber - 1;

  const { guest, user } = useSession.getState();
  const name = guest?.displayName ?? user?.displayName ?? '';
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const isFeminine = /[aая]$/.test(name.split(' ')[0]);
  return (checksum % (PORTRAITS.length / 2)) * 2 + (isFeminine ? 0 : 1);
}

function renderLayer(shapes: string): Promise<HTMLImageElement> {
  const size = 'viewBox="0 0 300 240" width="900" height="720"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`;
  return loadImage(`data:image/svg+xml,${encodeURIComponent(svg)}`);
}

/** Splits the current user's portrait into the room, in focus, and the person in front of it. */
export async function loadPortrait(): Promise<Portrait> {
  const response = await fetch(Asset.fromModule(PORTRAITS[selectPortraitIndex()]).uri);
  const svg = new DOMParser().parseFromString(await response.text(), 'image/svg+xml');
  const [wall, furniture, ...person] = svg.documentElement.children;
  furniture.removeAttribute('style');
  // Closer to the person, the furniture shows the background choice in a narrow tile too.
  furniture.setAttribute('transform', 'translate(66 0) scale(0.56 1)');
  return {
    room: await renderLayer(wall.outerHTML + furniture.outerHTML),
    person: await renderLayer(person.map((shape) => shape.outerHTML).join('')),
  };
}
