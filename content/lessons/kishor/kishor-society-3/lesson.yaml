topicId: 8
order: 3
title:
  hi: कतार का आख़िरी लड़का
  en: The back of the queue
pictureDescription:
  hi: बस स्टॉप पर कप्तान मोहित कतार में खड़ा है और छोटे बच्चे उसके पीछे लग रहे हैं।
  en: At the bus stop, Mohit the captain waits his turn, and younger children line up behind him.
story:
  hi: |-
    हॉकी का कप्तान बनने के बाद मोहित को राँची की स्कूल बस में कभी खड़ा नहीं होना पड़ा। वह कंधा आगे करता, कहता, “हटो, टीम है,” और खिड़की वाली सीट उसकी हो जाती। उसे यह धक्का लगता ही नहीं था।

    एक दोपहर वह देर से पहुँचा। बस के दरवाज़े पर छठी का बिरसा कंधा आगे किए घुस रहा था। “हटो, टीम है!” एक छोटी बच्ची गिरी और उसका घुटना छिल गया।

    मोहित ने बच्ची को उठाया और गरजा, “यह कहाँ से सीखा?”

    बिरसा डरा नहीं, खिल उठा। “ठीक किया न, भैया? बिल्कुल आपकी तरह!” उसने कॉलर भी मोहित की तरह खड़ा कर रखा था।

    मोहित का पूरा भाषण गले में रह गया। “गलत किया,” वह आख़िर बोला। “मैंने भी।”

    अगले दिन वह सबसे पीछे जाकर खड़ा हो गया। टीम के दोस्त हँसते हुए आगे निकल गए। “सीट नहीं रोकेंगे, कप्तान साहब!” उन्होंने रोकी भी नहीं। वह चालीस मिनट खड़े-खड़े घर गया। दूसरे दिन भी।

    तीसरे दिन बिरसा दरवाज़े तक दौड़ा, रुका, मुड़कर देखा और उसके पीछे आ लगा। फिर दो और आए। अगले हफ़्ते तक वहाँ कुछ ऐसा बन गया था जिसे कतार कहा जा सकता था। बिरसा का कॉलर अब भी खड़ा था।
  en: |-
    Since becoming hockey captain, Mohit had never had to stand on the school bus in Ranchi. He dropped a shoulder, said, “Move, team coming through,” and the window seat was his. He didn’t even think of it as pushing.

    One afternoon he arrived late. Birsa, from Class Six, was charging the door, shoulder first. “Move, team coming through!” A small girl fell and skinned her knee.

    Mohit helped her up and roared, “Where did you learn that?”

    Birsa beamed. “Did I do it right? Just like you!” He even wore his collar turned up, the way Mohit did.

    Mohit’s whole lecture stuck in his throat. “It was wrong,” he said at last. “When I did it, too.”

    Next day he went to the very back. His teammates shoved past, laughing. “We’re not saving you a seat, Captain!” They didn’t. He stood for forty minutes, that day and the next.

    On the third day Birsa ran for the door, stopped, looked round, and came to stand behind him. Two more followed. Within a week there was something you could call a queue. Birsa’s collar was still turned up.
verse:
  devanagari: |-
    यद्यदाचरति श्रेष्ठस्तत्तदेवेतरो जनः ।
    स यत्प्रमाणं कुरुते लोकस्तदनुवर्तते ॥
  translit: |-
    yadyadācarati śreṣṭhastattadevetaro janaḥ
    sa yatpramāṇaṃ kurute lokastadanuvartate
  wordMeanings:
    - word: यत्
      hi: जो
      en: whatever
    - word: यत्
      hi: जो (जो-जो)
      en: whatever (in each case)
    - word: आचरति
      hi: आचरण करता है
      en: does
    - word: श्रेष्ठः
      hi: श्रेष्ठ व्यक्ति
      en: a person others look up to
    - word: तत्
      hi: वह
      en: that
    - word: तत्
      hi: वह (वही-वही)
      en: that (in each case)
    - word: एव
      hi: ही
      en: very thing
    - word: इतरः
      hi: दूसरे
      en: other
    - word: जनः
      hi: लोग
      en: people
    - word: सः
      hi: वह
      en: that person
    - word: यत्
      hi: जिसे
      en: whatever
    - word: प्रमाणम्
      hi: आदर्श, मानक
      en: standard
    - word: कुरुते
      hi: बनाता है
      en: sets
    - word: लोकः
      hi: संसार
      en: the world
    - word: तत्
      hi: उसी का
      en: that
    - word: अनुवर्तते
      hi: अनुसरण करता है
      en: follows
  meaning:
    hi: श्रेष्ठ व्यक्ति जैसा आचरण करता है, दूसरे लोग भी वैसा ही करते हैं। वह जो आदर्श स्थापित करता है, संसार उसी का अनुसरण करता है।
    en: Whatever a respected person does, others do too. Whatever standard that person sets, the world follows.
  source:
    hi: भगवद्गीता 3.21
    en: Bhagavad Gita 3.21
  edition: Standard text of 700 verses, as in the BORI critical edition
reflection:
  hi: कौन छोटा बच्चा तुम्हें देखकर सीखता है? तुम्हारी कौन-सी आदत वह अपना ले, तो तुम्हें अच्छा नहीं लगेगा?
  en: Which younger child watches what you do? Which habit of yours would you hate to see them copy?
practice:
  hi: आज मुझे हर कतार में अपनी बारी का इंतज़ार करना है, चाहे आगे निकलने का मौका मिले।
  en: Today I will wait my turn in every queue, even when I could get ahead.
homeTask:
  hi: घर का एक ऐसा नियम चुनो जो तुम दूसरों से मनवाना चाहते हो, और पूरे दिन ख़ुद निभाकर दिखाओ।
  en: Choose one house rule you want others to keep, and keep it yourself all day.
questions:
  - key: q1
    prompt:
      hi: छोटे बच्चे कप्तान मोहित की नकल में बस पर धक्का देते हैं। वे कतार लगाना सबसे अच्छी तरह कैसे सीखेंगे?
      en: Juniors push at the bus because they copy their captain, Mohit. How will they best learn to queue?
    options:
      - hi: मोहित का लंबा भाषण सुनकर
        en: By hearing his long lecture
      - hi: टीम से निकाले जाने के डर से
        en: By fearing a ban from the team
      - hi: खिड़की वाली सीट के लालच में
        en: By being promised window seats
      - hi: मोहित को कतार में देखकर
        en: By seeing him wait his turn
    correctIndex: 3
    explanation:
      hi: बच्चों ने धक्का देना भी देखकर सीखा था, और रुकना भी।
      en: They had learned to push by watching him, and they learned to wait the same way.
  - key: q2
    prompt:
      hi: गीता के “यद्यदाचरति श्रेष्ठः” के अनुसार लोग आदरणीय व्यक्ति की किस बात पर चलते हैं?
      en: According to the Gita’s “yadyadācarati śreṣṭhaḥ”, what do people follow in someone they respect?
    options:
      - hi: उसके भाषण पर
        en: Their speeches
      - hi: उसके आचरण पर
        en: Their conduct
      - hi: उसके आदेश पर
        en: Their orders
      - hi: उसके वादों पर
        en: Their promises
    correctIndex: 1
    explanation:
      hi: आचरति यानी करता है। लोग वही करते हैं जो उसे करते देखते हैं।
      en: Ācarati means does. People do what they see that person doing.
  - key: q3
    prompt:
      hi: “स यत्प्रमाणं कुरुते लोकस्तदनुवर्तते” में “प्रमाण” का क्या अर्थ है?
      en: In “sa yatpramāṇaṃ kurute lokastadanuvartate”, what does “pramāṇa” mean?
    options:
      - hi: मानदंड
        en: A standard
      - hi: पुरस्कार
        en: A reward
      - hi: अभिवादन
        en: A greeting
      - hi: दंड
        en: A punishment
    correctIndex: 0
    explanation:
      hi: श्रेष्ठ व्यक्ति जो मानदंड बनाता है, संसार उसी पर चलता है।
      en: The world follows the standard that a respected person sets.
  - key: q4
    prompt:
      hi: तुम चाहते हो कि छोटा भाई खाते समय फ़ोन न देखे। सबसे असरदार पहला कदम क्या है?
      en: You want your little brother to stop using a phone at meals. What is the best first step?
    options:
      - hi: उसे रोज़ नुकसान गिनाना
        en: List the harms to him daily
      - hi: अपना फ़ोन मेज़ के नीचे देखना
        en: Check yours under the table
      - hi: खाते समय अपना फ़ोन दूर रखना
        en: Put your own phone away
      - hi: कहना कि बड़ों के नियम अलग हैं
        en: Say that elders have other rules
    correctIndex: 2
    explanation:
      hi: वह तुम्हारी सलाह से ज़्यादा तुम्हारी आदत पर ध्यान देता है।
      en: He pays more attention to your habits than to your advice.
