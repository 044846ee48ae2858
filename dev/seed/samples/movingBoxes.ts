import type { SeedCollection } from '../seedFormat';
import { createTemplateSeed } from './templateSeed';

interface Box {
  room: string;
  note?: string;
  quantities: Record<string, number>;
}

const BOXES: Box[] = [
  {
    room: 'Kitchen',
    note: 'Open first',
    quantities: { Kettle: 1, Mugs: 6, 'Tea towels': 4, 'Coffee grinder': 1 },
  },
  {
    room: 'Kitchen',
    note: 'Fragile',
    quantities: { 'Dinner plates': 8, 'Wine glasses': 6, 'Salad bowl': 1 },
  },
  { room: 'Living room', quantities: { Records: 42, 'Table lamp': 2 } },
  { room: 'Living room', quantities: { 'Board games': 7, 'Photo albums': 5 } },
  { room: 'Bedroom', quantities: { 'Winter duvet': 1, Pillows: 4 } },
  {
    room: 'Office',
    note: 'Goes in the car',
    quantities: { Passports: 3, 'Wi-Fi router': 1, 'Tax files': 6 },
  },
  { room: 'Garage', quantities: { 'Cordless drill': 1, 'Paint brushes': 5 } },
  { room: 'Garage', quantities: {} },
];

export const MOVING_BOXES_SEED: SeedCollection = {
  ...createTemplateSeed('moving'),
  description: 'For the move to Alder Street.',
  containers: BOXES.map(({ note }, index) => ({
    path: [`Box ${index + 1}`],
    note,
  })),
  items: BOXES.flatMap(({ room, quantities }, index) =>
    Object.entries(quantities).map(([name, quantity]) => ({
      name,
      containerPath: [`Box ${index + 1}`],
      values: { Room: room, Quantity: quantity },
    })),
  ),
};
