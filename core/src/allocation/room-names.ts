/** Names `count` new rooms. "Birch" gives Birch 1, Birch 2 and so on, "Birch 3" starts there, and taken names are skipped. */
export function listRoomNames(name: string, count: number, takenNames: readonly string[]): string[] {
  if (count === 1) return [name];
  const [, prefix = `${name} `, firstNumber = '1'] = /^(.*?)(\d{1,6})$/.exec(name) ?? [];
  const names: string[] = [];
  for (let roomNumber = Number(firstNumber); names.length < count; roomNumber += 1) {
    const candidate = prefix + String(roomNumber).padStart(firstNumber.length, '0');
    if (!takenNames.includes(candidate)) names.push(candidate);
  }
  return names;
}
