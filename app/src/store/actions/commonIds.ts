import { findStored } from '../../sync/localFacts';
import type { StoreThunk } from '../createStore';

/** The start of a draft for the thing that `parts` describe, of which the first is its parent's id. */
export type CommonId = (
  kind: 'teams' | 'athletes' | 'matches',
  ...parts: (string | number | null)[]
) => { id: string; ifMissing: true };

const FNV_BASIS = BigInt('0x6c62272e07bb014262b821756295c58d');
const FNV_PRIME = BigInt('0x1000000000000000000013b');

/** 128-bit FNV-1a. Phones of every release must agree on it. */
const digest = (text: string): string =>
  text
    .split('')
    .reduce(
      (hash, letter) =>
        // eslint-disable-next-line no-bitwise
        BigInt.asUintN(128, (hash ^ BigInt(letter.charCodeAt(0))) * FNV_PRIME),
      FNV_BASIS,
    )
    .toString(36)
    .padStart(25, '0');

/**
 * Ids for one save that every phone works out alike, so that two which add the same thing before
 * they sync make one record. An id that this phone knows, even as deleted, is passed over.
 */
export const commonIds =
  (): StoreThunk<CommonId> =>
  (_dispatch, _getState, { account }) => {
    const given = new Set<string>();
    const isTaken = (kind: Parameters<CommonId>[0], id: string): boolean =>
      given.has(id) ||
      Boolean(
        account && findStored(account.replica.snapshot.ledger, kind, { id }),
      );
    return (kind, ...parts) => {
      let id = digest(JSON.stringify([kind, ...parts]));
      while (isTaken(kind, id)) {
        id = digest(id);
      }
      given.add(id);
      return { id, ifMissing: true };
    };
  };
