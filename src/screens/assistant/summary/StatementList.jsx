import AppText from '../../../components/common/AppText';
import Stack from '../../../components/common/Stack';
import CitationChip from '../citations/CitationChip';
import Quote from '../citations/Quote';
import UnsupportedDetails from '../components/UnsupportedDetails';

const StatementList = ({ statements }) =>
  statements.map(({ text, isExcerpt, citation, unsupportedDetails }, index) => (
    <Stack key={index} gap="sm">
      {isExcerpt ? <Quote text={text} /> : <AppText selectable>{text}</AppText>}
      <UnsupportedDetails details={unsupportedDetails} />
      <CitationChip citation={citation} />
    </Stack>
  ));

export default StatementList;
