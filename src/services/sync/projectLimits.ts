import { ApiError } from '../api/errors';
import type { DoorInput } from '../api/records';
import { MAX_AMOUNT_VND, MAX_DOORS_PER_PROJECT, MAX_PIECES_PER_PROJECT } from '../limits';

function countPieces(doors: DoorInput[]): number {
  let pieceCount = 0;
  for (const { parts, qty } of doors) {
    for (const { count } of parts) pieceCount += count * qty;
  }
  return pieceCount;
}

function sumPrices(doors: DoorInput[]): number {
  return doors.reduce((sum, { price, qty }) => sum + (price ?? 0) * qty, 0);
}

/** Throws when `savedDoors` would take a project past a limit. Shrinking one is always allowed. */
export function checkProjectLimits(currentDoors: DoorInput[], savedDoors: DoorInput[]): void {
  const savedIds = new Set(savedDoors.map(({ id }) => id));
  const doors = [...currentDoors.filter(({ id }) => !savedIds.has(id)), ...savedDoors];
  if (doors.length > MAX_DOORS_PER_PROJECT && doors.length > currentDoors.length) {
    const message = `${doors.length} door lines exceed the limit of ${MAX_DOORS_PER_PROJECT}.`;
    throw new ApiError({ code: 'door_limit' }, message);
  }
  const pieceCount = countPieces(doors);
  if (pieceCount > MAX_PIECES_PER_PROJECT && pieceCount > countPieces(currentDoors)) {
    const message = `${pieceCount} pieces exceed the limit of ${MAX_PIECES_PER_PROJECT}.`;
    throw new ApiError({ code: 'piece_limit' }, message);
  }
  const subtotal = sumPrices(doors);
  if (subtotal > MAX_AMOUNT_VND && subtotal > sumPrices(currentDoors)) {
    const message = `A subtotal of ${subtotal} VND exceeds the limit of ${MAX_AMOUNT_VND}.`;
    throw new ApiError({ code: 'amount_limit' }, message);
  }
}
