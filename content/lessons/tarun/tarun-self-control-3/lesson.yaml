topicId: 6
order: 3
title:
  hi: बस दस और
  en: Just ten more
pictureDescription:
  hi: अरविंद अपना फ़ोन दीदी को थमा रहा है, और पास में उसका मृदंगम रखा है।
  en: Aravind hands his phone to his sister, with his mridangam waiting nearby.
story:
  hi: |-
    अरविंद का सिद्धांत सीधा था। मन भरकर वीडियो देख लो, फिर चैन से मृदंगम का अभ्यास करो। दिक्कत बस यह थी कि कोयंबटूर में मंच पर उसकी पहली संगत को महीना बचा था, और मन अभी तक भरा नहीं था।

    “विज्ञान का छात्र है,” दीदी बोली। “सिद्धांत जाँच ले।”

    उसने हफ़्ते भर हिसाब रखा। कितनी देर देखा, और फ़ोन रखते समय और देखने की इच्छा दस में से कितनी थी। बीस मिनट के बाद चार। एक घंटे के बाद सात। रविवार को उसने पूरी छूट ली, ताकि बात हमेशा के लिए निपट जाए। पाँच घंटे बाद आँखें जल रही थीं, एक भी वीडियो याद नहीं था, और इच्छा थी दस।

    सोमवार को गुरुजी ने उसे दो मिनट सुना और संगत दूसरे शिष्य को दे दी।

    घर लौटकर सबसे पहले हाथ फ़ोन पर ही गया, दुख भुलाने के लिए। उसने अपना ग्राफ़ देखा। रेखा कहीं नीचे नहीं मुड़ती थी। उसने ऐप हटाया, जिसके साथ उसके अपने वीडियो देखने वाले दो हज़ार लोग भी छूट गए, और फ़ोन दीदी को थमा दिया। “अभ्यास के बाद देना।”

    पहली तीन शामें काटे नहीं कटीं। कार्यक्रम उसने दर्शकों में बैठकर सुना, घुटने पर ताल देते हुए। उस रात ग्राफ़ पर उसने लिखा, तीन।
  en: |-
    Aravind had a simple theory. Watch videos until you have had enough, then practise the mridangam in peace. The only trouble was that his first concert in Coimbatore was a month away, and he had not yet had enough.

    “You’re a science student,” said his sister. “Test it.”

    For a week he noted how long he scrolled, and how much he wanted more, out of ten. After twenty minutes, four. After an hour, seven. On Sunday he allowed himself as much as he liked, to settle the matter for good. Five hours later his eyes burned, he could not recall one video, and the score was ten.

    On Monday his teacher listened for two minutes and gave the concert to another student.

    At home, his hand went straight to the phone for comfort. He looked at his graph. Nowhere did the line turn down. He deleted the app, and with it the two thousand people who followed his own clips. Then he handed his sister the phone. “After practice.”

    The first three evenings crawled. He heard the concert from the audience, keeping time on his knee. That night he took out the graph and wrote, three.
verse:
  devanagari: |-
    न जातु कामः कामानामुपभोगेन शाम्यति ।
    हविषा कृष्णवर्त्मेव भूय एवाभिवर्धते ॥
  translit: |-
    na jātu kāmaḥ kāmānāmupabhogena śāmyati
    haviṣā kṛṣṇavartmeva bhūya evābhivardhate
  wordMeanings:
    - word: न
      hi: नहीं
      en: not
    - word: जातु
      hi: कभी भी
      en: ever
    - word: कामः
      hi: कामना
      en: craving
    - word: कामानाम्
      hi: मनचाही वस्तुओं के
      en: of the things craved
    - word: उपभोगेन
      hi: उपभोग से
      en: by the enjoyment
    - word: शाम्यति
      hi: शान्त होती है
      en: is stilled
    - word: हविषा
      hi: घी की आहुति से
      en: by an offering of ghee
    - word: कृष्णवर्त्मा
      hi: अग्नि (काला निशान छोड़ने वाली)
      en: fire (that which leaves a black trail)
    - word: इव
      hi: के समान
      en: like
    - word: भूयः
      hi: और अधिक
      en: still more
    - word: एव
      hi: ही
      en: only
    - word: अभिवर्धते
      hi: बढ़ती जाती है
      en: it grows
  meaning:
    hi: 'राजा ययाति अपने अनुभव से कहते हैं: मनचाही वस्तुओं के उपभोग से कामना कभी शान्त नहीं होती। जैसे घी डालने से आग भड़कती है, वैसे ही वह और अधिक बढ़ती जाती है।'
    en: 'King Yayati speaks from experience: Craving is never stilled by enjoying the things we crave. Like a fire fed with ghee, it only grows stronger.'
  source:
    hi: विष्णुपुराण 4.10.23
    en: Vishnu Purana 4.10.23
  edition: Venkateshwara Press edition (1910); the verse is also Bhagavata Purana 9.19.14
  context:
    hi: विष्णुपुराण के चौथे अंश में शाप से असमय बूढ़े हुए राजा ययाति अपने पुत्र पूरु का यौवन ले लेते हैं। हज़ार वर्ष भोग करने पर भी उनकी तृष्णा बढ़ती ही जाती है। तब वे यह कहते हैं, पूरु को यौवन लौटाते हैं और उसे राज्य सौंपकर वन चले जाते हैं।
    en: In the fourth book of the Vishnu Purana, King Yayati, made old by a curse, borrows the youth of his son Puru. After a thousand years of pleasure, his craving has only grown. He speaks these words, returns Puru’s youth, gives him the kingdom and leaves for the forest.
reflection:
  hi: किस चीज़ के लिए तुम कहते हो, “बस थोड़ा और, फिर मन भर जाएगा”? आख़िरी बार वह सचमुच कब भरा था?
  en: What makes you say, “A little more and I’ll be satisfied”? When did that last turn out to be true?
practice:
  hi: आज मुझे स्क्रीन खोलने से पहले रुकने का समय तय करना है और उसी समय रुकना है।
  en: Today I will decide when to stop before I start scrolling, and stop at that time.
homeTask:
  hi: एक घंटे के लिए फ़ोन घर के किसी सदस्य को दो और वह समय अपने किसी हुनर को दो।
  en: Give your phone to a family member for an hour, and spend that hour on a skill.
questions:
  - key: q1
    prompt:
      hi: अरविंद बीस मिनट वीडियो देखकर अपनी इच्छा को चार अंक देता है, और पाँच घंटे देखकर दस। इससे क्या दिखता है?
      en: Aravind rates his urge to scroll at four after twenty minutes, and ten after five hours. What does this suggest?
    options:
      - hi: छठे घंटे में मन भर जाता
        en: A sixth hour would satisfy him
      - hi: जितना ज़्यादा देखा, चाह उतनी ही बढ़ी
        en: The more he scrolled, the more he craved
      - hi: देखने का चाह पर असर नहीं पड़ा
        en: Scrolling had no effect on it
      - hi: देखते-देखते चाह थक गई
        en: The urge wore itself out
    correctIndex: 1
    explanation:
      hi: उसे लगता था कि देखने से मन भरेगा, पर उसके अपने आँकड़े उलटी बात दिखाते हैं।
      en: He expected scrolling to satisfy him, but his own figures show the opposite.
  - key: q2
    prompt:
      hi: ययाति भोग से बढ़ती कामना की तुलना किससे करते हैं?
      en: To what does Yayati compare a craving that is indulged?
    options:
      - hi: बारिश में उफनती नदी से
        en: A river swollen by rain
      - hi: पेड़ पर चढ़ती बेल से
        en: A vine on a tree
      - hi: छेद वाले घड़े से
        en: A pot with a hole
      - hi: घी से भड़कती आग से
        en: A fire fed with ghee
    correctIndex: 3
    explanation:
      hi: “हविषा कृष्णवर्त्मेव”। आहुति से आग बुझती नहीं, और तेज़ होती है।
      en: '“Haviṣā kṛṣṇavartmeva”: an offering does not put out the fire, but makes it blaze.'
  - key: q3
    prompt:
      hi: राजा ययाति ने कैसे जाना कि भोग से कामना शांत नहीं होती?
      en: How did King Yayati learn that indulgence does not still craving?
    options:
      - hi: बरसों ख़ुद भोग करके
        en: Through years of indulging it
      - hi: बचपन से वन में तप करके
        en: Through a childhood of austerity
      - hi: सभा में शास्त्रार्थ सुनकर
        en: By hearing a debate at court
      - hi: युद्ध में राज्य हारकर
        en: By losing his kingdom in war
    correctIndex: 0
    explanation:
      hi: पुत्र का यौवन लेकर हज़ार वर्ष भोगने पर भी वे तृप्त नहीं हुए। यह उनका अपना अनुभव है।
      en: A thousand years of borrowed youth left him unsatisfied. He speaks from experience.
  - key: q4
    prompt:
      hi: धारावाहिक की हर कड़ी के बाद लगता है, “बस एक और।” रुकने का सबसे भरोसेमंद तरीका क्या है?
      en: After every episode you think, “Just one more.” What is the most reliable way to stop?
    options:
      - hi: पहले से सीमा तय करके ऑटोप्ले बंद करना
        en: Set a limit first and turn off autoplay
      - hi: तब तक देखना जब तक मन ख़ुद न भर जाए
        en: Watch until you naturally feel satisfied
      - hi: हर कड़ी के अंत में नए सिरे से फ़ैसला करना
        en: Decide afresh as each episode finishes
      - hi: उसकी जगह छोटे वीडियो देखने लगना
        en: Switch to short videos instead
    correctIndex: 0
    explanation:
      hi: चाह ख़ुद “बस” नहीं कहती। सीमा तब तय करना आसान है जब वह अभी भड़की न हो।
      en: Craving does not say “enough”. A limit is easiest to set before it has been fed.
