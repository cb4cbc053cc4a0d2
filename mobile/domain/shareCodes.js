import { chunk } from "es-toolkit";
import { z } from "zod";

const SHARE_ID_LENGTH = 12;
const GROUP_LENGTH = 4;
const CROCKFORD_CHARACTERS = /^[0-9A-HJKMNP-TV-Z]*$/;
// Spaces, dashes, and the invisible characters that messengers add to copied text.
const SEPARATORS = /[\s._\u00AD\u200B-\u2015\u2060\u2212-]/g;
// Crockford base32 reads O as 0, and I and L as 1.
const LATIN_SUBSTITUTES = { O: "0", I: "1", L: "1" };
// prettier-ignore
const CYRILLIC_SUBSTITUTES = {
  А: "A", В: "B", Е: "E", З: "3", К: "K", М: "M", Н: "H",
  О: "0", Р: "P", С: "C", Т: "T", У: "Y", Х: "X",
};
// The host is ignored: the app takes only the id and asks its own server.
const SHARE_LINK = /(?:https?:\/\/\S+\/s|keyday:\/\/shares)\/(\w{12})\/?(?![\w/-])/i;

function normalizeCode(text) {
  const characters = Array.from(text.normalize("NFKC").replace(SEPARATORS, "").toUpperCase());
  return characters
    .map(
      (character) => LATIN_SUBSTITUTES[character] ?? CYRILLIC_SUBSTITUTES[character] ?? character,
    )
    .join("");
}

/** Turns a code as people type it, or any text that contains a share link, into a share id. */
export const shareCodeSchema = z
  .string()
  .overwrite((text) => normalizeCode(SHARE_LINK.exec(text)?.[1] ?? text))
  .refine((code) => code !== "", "required")
  .refine((code) => !code.includes("/"), "share:errors.foreignLink")
  .regex(CROCKFORD_CHARACTERS, "share:errors.codeCharacters")
  .length(SHARE_ID_LENGTH, "share:errors.codeLength");

/** Returns the share id, or null if `text` fails `shareCodeSchema`. */
export function parseShareCode(text) {
  return shareCodeSchema.safeParse(text).data ?? null;
}

/** Like `parseShareCode`, but only for a link: 12 bare characters in a QR code are someone else's. */
export function parseShareLink(text) {
  return SHARE_LINK.test(text) ? parseShareCode(text) : null;
}

/** Formats a share id as "7HQ2 MXK9 RTBW". */
export function formatShareCode(shareId) {
  return chunk(Array.from(shareId), GROUP_LENGTH)
    .map((group) => group.join(""))
    .join(" ");
}
