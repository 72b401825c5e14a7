// The draft, submit, review and void mechanism of logs, notes, incidents and
// timesheets. Those features declare the tables and routes.
export default {};
