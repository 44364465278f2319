topicId: 8
order: 1
title:
  hi: चालीस जोड़ी हाथ
  en: Forty pairs of hands
pictureDescription:
  hi: किन्नौर की पहाड़ी पर डोल्मा और उसके साथी कतार बनाकर किताबें हाथों-हाथ आगे बढ़ा रहे हैं।
  en: On a Kinnaur hillside, Dolma and her schoolmates pass books along a line from hand to hand.
story:
  hi: |-
    ट्रक किताबों के डिब्बे सड़क किनारे उतारकर चला गया। किन्नौर का वह स्कूल साठ सीढ़ी ऊपर था, और बादल घिर रहे थे।

    सबसे तगड़े रोहित ने ज़ोर लगाया। डिब्बा टस से मस न हुआ। नन्हा तेनज़िन आगे आया, तो वह झल्लाया, “हट! तू तो बस दो किताबें उठा पाएगा।”

    डोल्मा बड़ों को बुलाने जा रही थी। वह रुक गई। “दो किताबें? दो तो हम सब उठा सकते हैं!” उसने मास्टर जी से पूछा और चालीसों बच्चों को सड़क से बरामदे तक कतार में खड़ा कर दिया। “लो, दो! लो, दो!” किताबें हाथों-हाथ पहाड़ चढ़ने लगीं।

    पहली बूँद गिरी, तब तक सारी किताबें भीतर थीं। मास्टर जी ने मुस्कराकर पूछा, “सबसे ज़्यादा किसने उठाईं?” तेनज़िन बोला, “मैंने सारी उठाईं!” और यह बात हर बच्चे के लिए सच थी।
  en: |-
    The truck left the cartons of books by the road and drove off. The school, high in Kinnaur, was sixty steps above, and clouds were gathering.

    Rohit, the strongest, heaved at a carton. It would not budge. When little Tenzin came to help, he snapped, “Move! You could only lift two books.”

    Dolma, on her way to fetch some grown-ups, stopped. “Two books? We can all lift two!” She asked the teacher, then lined up all forty children from the road to the veranda. “Take, pass! Take, pass!” Hand to hand, the books climbed the hill.

    When the first raindrop fell, every book was indoors. “Who carried the most?” asked the teacher, smiling. “I carried all of them!” said Tenzin. And so had every child in the line.
verse:
  devanagari: |-
    अल्पानामपि वस्तूनां संहतिः कार्यसाधिका ।
    तृणैर्गुणत्वमापन्नैर्बध्यन्ते मत्तदन्तिनः ॥
  translit: |-
    alpānāmapi vastūnāṃ saṃhatiḥ kāryasādhikā
    tṛṇairguṇatvamāpannairbadhyante mattadantinaḥ
  wordMeanings:
    - word: अल्पानाम्
      hi: छोटी-छोटी
      en: small
    - word: अपि
      hi: भी
      en: even
    - word: वस्तूनाम्
      hi: वस्तुओं की
      en: of things
    - word: संहतिः
      hi: एकता
      en: the joining together
    - word: कार्यसाधिका
      hi: काम पूरा करने वाली होती है
      en: gets the work done
    - word: तृणैः
      hi: तिनकों से
      en: by blades of grass
    - word: गुणत्वम्
      hi: रस्सी का रूप
      en: the form of a rope
    - word: आपन्नैः
      hi: पाए हुए
      en: that have taken
    - word: बध्यन्ते
      hi: बाँध लिए जाते हैं
      en: are held fast
    - word: मत्तदन्तिनः
      hi: मतवाले हाथी
      en: unruly elephants
  meaning:
    hi: छोटी-छोटी वस्तुएँ भी मिल जाएँ तो काम पूरा कर देती हैं। तिनके मिलकर रस्सी बन जाते हैं तो उनसे मतवाले हाथी भी बँध जाते हैं।
    en: Even small things get the work done when they join together. Blades of grass twisted into a rope can hold even unruly elephants.
  source:
    hi: हितोपदेश, मित्रलाभ 35
    en: Hitopadesha, Mitralabha 35
  edition: GRETIL e-text numbering (1.35); printed editions differ by a few verses
practice:
  hi: आज मुझे कोई एक काम सबके साथ मिलकर पूरा करना है।
  en: Today I will join with others to finish one job.
homeTask:
  hi: घर का एक बड़ा काम सबके साथ बाँटो और अपना हिस्सा पूरा करो।
  en: Share out one big household job with the family, and finish your part.
questions:
  - key: q1
    prompt:
      hi: किताबों के डिब्बे किसी बच्चे से नहीं उठते। चालीस बच्चे किताबें सीढ़ियों से ऊपर कैसे पहुँचाएँ?
      en: The cartons of books are too heavy for any child. How can forty children get the books up the steps?
    options:
      - hi: कतार में हाथों-हाथ बढ़ाकर
        en: Pass them along a line
      - hi: एक-एक डिब्बा अकेले उठाकर
        en: Each lift a carton alone
      - hi: सबसे ताकतवर बच्चे पर छोड़कर
        en: Leave it to the strongest
      - hi: नीचे से किताबें ऊपर फेंककर
        en: Throw them up from below
    correctIndex: 0
    explanation:
      hi: हर बच्चा दो-दो किताबें आगे बढ़ाए, तो भारी काम हल्का हो जाता है।
      en: When each child passes two books at a time, the heavy job becomes light.
  - key: q2
    prompt:
      hi: “संहतिः कार्यसाधिका” में “संहतिः” का क्या अर्थ है?
      en: In “saṃhatiḥ kāryasādhikā”, what does “saṃhatiḥ” mean?
    options:
      - hi: फुर्ती
        en: Speed
      - hi: एकता
        en: Unity
      - hi: चतुराई
        en: Cleverness
      - hi: हिम्मत
        en: Courage
    correctIndex: 1
    explanation:
      hi: संहति यानी मिलकर एक होना। इसी से काम सधता है।
      en: Saṃhati is joining together. That is what gets the work done.
  - key: q3
    prompt:
      hi: घास के कमज़ोर तिनके हाथी को कब बाँध सकते हैं?
      en: When can weak blades of grass hold an elephant?
    options:
      - hi: जब धूप में सूख जाएँ
        en: When dried in the sun
      - hi: जब बढ़कर खूब लंबे हो जाएँ
        en: When they grow very tall
      - hi: जब बटकर रस्सी बन जाएँ
        en: When twisted into rope
      - hi: जब पानी में भीग जाएँ
        en: When soaked in water
    correctIndex: 2
    explanation:
      hi: अकेला तिनका टूट जाता है, पर साथ बटे तिनके मज़बूत होते हैं।
      en: One blade snaps, but many twisted together are strong.
  - key: q4
    prompt:
      hi: छुट्टी से पहले दस मिनट में पूरी कक्षा समेटनी है। सबसे अच्छा तरीका क्या है?
      en: The whole classroom must be tidied in ten minutes. What works best?
    options:
      - hi: सबसे ताकतवर बच्चा सब करे
        en: The strongest does it all
      - hi: मॉनिटर करे और बाकी देखें
        en: The monitor does it alone
      - hi: सब एक ही मेज़ पर जुट जाएँ
        en: Everyone works on one desk
      - hi: हर बच्चा एक हिस्सा सँभाले
        en: Everyone takes one part
    correctIndex: 3
    explanation:
      hi: सबका थोड़ा-थोड़ा काम जुड़कर बड़ा काम पूरा कर देता है।
      en: Many small shares add up to the whole job.
