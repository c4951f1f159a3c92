/** Returns the token of an invitation link found anywhere in the pasted `text`. */
export function extractInvitationToken(text: string): string | undefined {
  return /\/invitation\/([\w-]+)/.exec(text)?.[1];
}
