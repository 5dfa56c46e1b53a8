/** Without case and accents, so that "sao paulo" finds "São Paulo" and "strasse" finds "Straße". */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toUpperCase();
}
