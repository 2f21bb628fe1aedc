/** Step n turns format n into format n + 1, so a store with no steps is at format 1. */
export type Migrations = readonly ((older: never) => unknown)[];

export function encodeSaved(value: unknown, migrations: Migrations): string {
  return JSON.stringify({ format: migrations.length + 1, value });
}

/** Throws on text that this release cannot read, so that no caller saves over it. */
export function decodeSaved<T>(text: string, migrations: Migrations): T {
  const { format, value } = JSON.parse(text) as { format: number; value: unknown };
  if (!(format >= 1 && format <= migrations.length + 1)) {
    throw new Error("This was saved by a newer version of the app. Update the app to open it.");
  }
  return migrations.slice(format - 1).reduce((older, step) => step(older as never), value) as T;
}
