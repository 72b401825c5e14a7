const LINK_PATTERN = /(https?:\/\/\S+)/;

const MailList = ({ mails }) =>
  mails.length === 0 ? (
    <p>Nothing has been sent yet.</p>
  ) : (
    mails.map(({ to, subject, text }, mailIndex) => (
      <details key={mailIndex}>
        <summary>
          {subject} <small>{to.address}</small>
        </summary>
        <p>
          {text.split(LINK_PATTERN).map((part, index) =>
            LINK_PATTERN.test(part) ? (
              <a key={index} href={part}>
                {part}
              </a>
            ) : (
              part
            ),
          )}
        </p>
      </details>
    ))
  );

export default MailList;
