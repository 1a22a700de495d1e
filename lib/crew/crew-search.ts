import type { CatalogTrade, CrewMember } from '@/lib/api/generated/api.schemas';
import { joinDetails, matchesSearch } from '@/lib/format/text';

function matchesPhone({ phone }: CrewMember, query: string): boolean {
  // Leading zeros are a trunk or international prefix, which E.164 omits.
  const digits = query.replace(/[\s.()+-]/g, '').replace(/^0+/, '');
  return phone !== null && phone.includes(digits);
}

/** Matches a name, role, department, synonym of a trade, phone number or email. */
export function filterCrew(
  crew: CrewMember[],
  trades: CatalogTrade[],
  query: string,
): CrewMember[] {
  const synonyms = new Map(trades.map((trade) => [trade.id, trade.search_text]));
  return crew.filter((member) => {
    const text = joinDetails(
      member.display_name,
      member.role_label,
      member.department_label,
      member.trade && synonyms.get(member.trade),
    );
    return (
      matchesSearch(text, query) ||
      matchesPhone(member, query) ||
      member.email.startsWith(query.trim().toLowerCase())
    );
  });
}
