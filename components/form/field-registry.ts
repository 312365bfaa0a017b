import type { RefObject } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

export type FieldRefs = { containerRef: RefObject<View | null>; inputRef: RefObject<TextInput | null> };

/** The mounted fields of one form, in display order. */
export type FieldRegistry = {
  /** Returns the function that unregisters the field. */
  registerField(name: string, refs: FieldRefs): () => void;
  findFirstField(names: readonly string[]): FieldRefs | undefined;
  /** Focuses the next text input after `name`, or dismisses the keyboard if there is none. */
  focusNextInput(name: string): void;
};

export function createFieldRegistry(fieldOrder: readonly string[]): FieldRegistry {
  const refsByName = new Map<string, FieldRefs>();
  const listMountedFields = (names: readonly string[]): FieldRefs[] =>
    names.flatMap((name) => refsByName.get(name) ?? []);
  return {
    registerField(name, refs) {
      if (!fieldOrder.includes(name)) throw new Error(`field "${name}" is missing from fieldOrder`);
      refsByName.set(name, refs);
      return () => refsByName.delete(name);
    },
    findFirstField: (names) => listMountedFields(fieldOrder.filter((name) => names.includes(name)))[0],
    focusNextInput(name) {
      const laterFields = listMountedFields(fieldOrder.slice(fieldOrder.indexOf(name) + 1));
      const nextInput = laterFields.map(({ inputRef }) => inputRef.current).find((input) => input !== null);
      if (nextInput) nextInput.focus();
      else Keyboard.dismiss();
    },
  };
}
