export function createUpload(content, fileName = 'roster.csv') {
  const formData = new FormData();
  formData.append('file', new Blob([content]), fileName);
  return formData;
}

/** Returns a CSV roster of `rowCount` different clients with the usual columns. */
export function buildClientRoster(rowCount, city = 'Columbus') {
  const rows = Array.from(
    { length: rowCount },
    (value, index) =>
      `Ana,Rivera ${index},4/12/1990,F,${200000000000 + index},F84.0,${index} Oak Avenue,${city},OH,43215,39.9671,-83.0045`,
  );
  return [
    'First,Last,DOB,Sex,Medicaid ID,ICD-10,Address,City,State,ZIP,Lat,Lon',
    ...rows,
  ].join('\n');
}
