import { parseInvitationCode } from "./parseInvitationCode";

const CODE = "0123456789abcdef0123456789abcdef";
const LINK = `https://punnet.test/i/${CODE}`;

test.each([
  LINK,
  CODE,
  `punnet://i/${CODE}`,
  `  ${LINK}/\n`,
  LINK.toUpperCase(),
  `${LINK}?utm_source=chat&fbclid=${"f".repeat(32)}#top`,
  `[10/01, 09:41] Alex: Join my list “Weekly” on Punnet: ${LINK}. Be quick!`,
  `See https://example.test/i/abc and (<${LINK}>), dad`,
  `https://redirect.test/?url=${encodeURIComponent(LINK)}&data=05`,
  `${LINK.slice(0, 40)}\r\n${LINK.slice(40)}`,
  `\u200E${LINK.slice(0, 30)}\u200B${LINK.slice(30)}`,
  `${CODE}).`,
])("finds the code in %j", (text) => {
  expect(parseInvitationCode(text)).toEqual({ ok: true, value: CODE });
});

test.each([
  [" ", "Paste the link that you were sent."],
  [LINK.slice(0, -1), "Part of that link is missing. Copy the whole link."],
  [`https://example.test/?id=${CODE}`, "That isn't a Punnet invitation link."],
  ["milk", "That isn't a Punnet invitation link."],
])("names what is wrong with %j", (text, message) => {
  expect(parseInvitationCode(text)).toEqual({ ok: false, message });
});
