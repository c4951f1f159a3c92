export { ExpectedAttendees } from './expected-attendees';
export { PeopleList } from './people-list';
