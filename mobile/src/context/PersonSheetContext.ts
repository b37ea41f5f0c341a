import type { Person } from '@amblekin/core/contracts/fields';
import { createContext } from 'react';

/** Opens the sheet about a person. It is kept at the root, since a list may reuse or drop their row. */
export const PersonSheetContext = createContext<((person: Person) => void) | null>(null);
