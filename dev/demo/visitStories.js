/** Each story has a visit's activities and its narrative, for a client's name. */
export const visitStories = [
  name => ({
    activities: [
      ['personal_care', 'Shower and dressing, with two verbal prompts'],
      ['meal', 'Made scrambled eggs together'],
    ],
    narrative: `${name} was up and in good spirits when I arrived. ${name} showered and dressed with two verbal prompts, then cracked and stirred the eggs without help. We cleaned the kitchen together and went over the plan for the day. No concerns.`,
  }),
  name => ({
    activities: [
      ['transport', 'Number 2 bus to the library'],
      ['community', 'Checked out two books'],
    ],
    narrative: `We rode the bus to the library. ${name} showed the pass to the driver and pulled the cord at the right stop. ${name} chose two books and used the self-checkout with one gesture prompt, and was calm on the way home.`,
  }),
  name => ({
    activities: [
      ['household', 'Sorted and folded laundry'],
      ['medication', 'Reminded at the usual time'],
    ],
    narrative: `${name} seemed tired and asked for a quiet visit. We sorted and folded two loads of laundry. I gave the medication reminder and ${name} took it with water. Mood improved after some music.`,
  }),
  name => ({
    activities: [
      ['skills', 'Wrote a shopping list and counted change'],
      ['community', 'Grocery store'],
    ],
    narrative: `${name} wrote a five-item shopping list and found four of the items alone. At the register ${name} paid with a twenty and counted the change with help. We put the groceries away together.`,
  }),
  name => ({
    activities: [
      ['exercise', 'Twenty minutes around the park'],
      ['social', 'Video call with family'],
    ],
    narrative: `We spent twenty minutes going around the park, and ${name} greeted a neighbor without prompting. Back home, ${name} started a video call with family and talked about the weekend.`,
  }),
];
