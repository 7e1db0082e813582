/** A period that overlaps the free tier's history is shown whole, so that it is never miscounted. */
export function isPeriodLocked(endDate: string, historyStartDate: string | null): boolean {
  return historyStartDate !== null && endDate < historyStartDate;
}
