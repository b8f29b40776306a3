import type { Member } from '../api/types';

export function filterByStatus<Entry extends Member>(
  staff: Entry[],
  status: Member['status'],
): Entry[] {
  return staff.filter((member) => member.status === status);
}

export function isLastManager(member: Member, staff: Member[]): boolean {
  return (
    member.role === 'manager' &&
    !listActiveColleagues(member, staff).some((colleague) => colleague.role === 'manager')
  );
}

export function isOnlyMember(member: Member, staff: Member[]): boolean {
  return listActiveColleagues(member, staff).length === 0;
}

function listActiveColleagues(member: Member, staff: Member[]): Member[] {
  return filterByStatus(staff, 'active').filter(({ id }) => id !== member.id);
}
