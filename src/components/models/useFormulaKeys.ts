import { useState } from 'react';

type InsertText = (text: string) => void;

/** Connects one row of formula keys to the formula fields of a sheet. */
export interface FormulaKeys {
  /** Returns a function that unregisters the field. */
  registerField: (name: string, insertText: InsertText) => () => void;
  activateField: (name: string) => void;
  /** Types into the field that last had focus, or else the first one. */
  insertText: InsertText;
}

function createFormulaKeys(): FormulaKeys {
  const fields = new Map<string, InsertText>();
  let activeName = '';
  return {
    registerField(name, insertText) {
      fields.set(name, insertText);
      return () => void fields.delete(name);
    },
    activateField(name) {
      activeName = name;
    },
    insertText(text) {
      const [firstField] = fields.values();
      (fields.get(activeName) ?? firstField)?.(text);
    },
  };
}

export function useFormulaKeys(): FormulaKeys {
  return useState(createFormulaKeys)[0];
}
