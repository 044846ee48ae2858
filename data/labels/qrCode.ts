import { encode } from 'uqr';

/** A horizontal run of dark modules. */
export interface ModuleRun {
  column: number;
  row: number;
  length: number;
}

export interface QrCode {
  /** The modules on each side, without a quiet zone. */
  size: number;
  runs: ModuleRun[];
}

export function createQrCode(text: string): QrCode {
  // Scoring all eight masks takes most of the time, and gains little on random IDs.
  const { data, size } = encode(text, { ecc: 'M', border: 0, maskPattern: 0 });
  const runs: ModuleRun[] = [];
  data.forEach((modules, row) =>
    modules.forEach((isDark, column) => {
      const lastRun = runs[runs.length - 1];
      if (isDark && lastRun && modules[column - 1]) {
        lastRun.length += 1;
      } else if (isDark) {
        runs.push({ column, row, length: 1 });
      }
    }),
  );
  return { size, runs };
}
