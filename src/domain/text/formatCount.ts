/** Formats `count` with a regular English `noun`: "1 item", "1,000 items". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}
