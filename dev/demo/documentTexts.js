// Each document is a list of pages, and each page maps headings to paragraphs.

export const documentTexts = {
  anaSupportPlan: [
    {
      'About Ana':
        'Ana Rivera lives with her mother, Carmen, who is also her guardian. She enjoys cooking, cumbia music and weekly trips to the library. She wants to ride the bus on her own and to find a part-time job in a bakery.',
      Communication:
        'Ana understands Spanish and English, and prefers short sentences. Give her ten seconds to answer before you repeat a question. When she is overwhelmed she covers her ears and hums.',
      'Daily routine':
        'Ana wakes at 7:00 AM and showers before breakfast. She needs two verbal prompts to finish dressing. Bedtime is 10:00 PM, because lack of sleep can bring on a seizure.',
    },
    {
      Medications:
        'Ana takes two anticonvulsants: levetiracetam 500 mg at 8:00 AM and 8:00 PM, and lamotrigine 100 mg at 8:00 PM. Staff remind her, and she takes them herself with water.',
      'What to do during a seizure':
        'During a seizure, turn Ana onto her side, cushion her head and note the time. Put nothing in her mouth. Call 911 if the seizure lasts more than 5 minutes, then call her mother.',
      Allergies:
        'Ana is allergic to penicillin, which gives her hives. She has no dietary restrictions.',
    },
    {
      'Community safety':
        'Ana knows her address and carries an identification card. Stay beside her at street crossings. She may swim only with one-to-one supervision.',
      Money:
        'Ana carries up to $20 and counts change with help. Her mother is her representative payee.',
      'Health care team':
        'Her neurologist is Dr. Elaine Cho at Riverside Neurology, 614-555-0110. She sees the dentist every six months.',
    },
  ],
  anaEarlierPlan: [
    {
      Medications:
        'Ana takes one anticonvulsant: levetiracetam 250 mg twice a day. Her neurologist will review the dose in the spring.',
    },
  ],
  anaGuardianship: [
    {
      Appointment:
        'The Probate Court appoints Carmen Rivera as guardian of the person of Ana Rivera. The guardian may consent to medical care and decide where the ward lives, and must report to the court once a year.',
    },
  ],
  marcusBehaviorPlan: [
    {
      Triggers:
        'Loud places and changes of plan are distressing for Marcus. Early signs are rocking, pacing and pulling at his sleeves.',
      Prevention:
        'Show the picture schedule at the start of each visit. Bring his headphones on every outing, and give a five-minute warning before a transition.',
    },
    {
      'De-escalation':
        'If Marcus becomes agitated, lower your voice, offer his headphones and move to a quiet place. Do not touch him or block his way. Physical restraint is not authorized.',
    },
  ],
  linhMealtimePlan: [
    {
      'Diet texture':
        'Linh has dysphagia and is at risk of aspiration. Serve soft foods cut into half-inch pieces, and thicken liquids to a nectar consistency. Avoid nuts, popcorn and raw vegetables.',
      Positioning:
        'Linh sits fully upright for meals, and for 30 minutes afterward. Stop the meal and call the nurse if she coughs repeatedly or her voice sounds wet.',
    },
  ],
  joseDiabetesPlan: [
    {
      'Control de la glucosa':
        'José se mide la glucosa antes de cada comida. Si está por debajo de 70, dele medio vaso de jugo y repita la medición a los 15 minutos.',
      Medicamentos:
        'José toma metformina de 500 mg con el desayuno y con la cena.',
    },
  ],
};
