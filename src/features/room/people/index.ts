export { ExpectedAttendees } from './expected-attendees';
export { PeopleList } from './people-list';
export { guestModule } from './guest-module';
