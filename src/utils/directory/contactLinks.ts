// A company types these values, so each link has a fixed scheme and carries nothing but the value.

export function toPhoneLink(phone: string): string {
  // In "+33 (0)4 72…" the zero is dialled only without the country code.
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function toEmailLink(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

export function toWebsiteLink(website: string): string {
  return /^https?:\/\//i.test(website) ? website : `https://${website}`;
}
