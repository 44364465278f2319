topicId: 3
order: 3
title:
  hi: उँगलियाँ कम पड़ गईं
  en: Not enough fingers
pictureDescription:
  hi: लास्या अपनी नर्स अम्मा के साथ बैठकर कपड़े तह कर रही है।
  en: Lasya sits folding clothes with her Amma, who is a nurse.
story:
  hi: |-
    लास्या की अम्मा नर्स हैं। घर में बस वे दोनों रहती हैं।

    लास्या अम्मा के काम गिनने लगी। इडली बनाई, एक। चोटी गूँथी, दो। अस्पताल गईं, तीन। गिनते-गिनते दसों उँगलियाँ ख़त्म!

    अम्मा अब कपड़े तह कर रही थीं। लास्या का कार्टून आने वाला था।

    उसने एक तौलिया उठाया। इधर मोड़ा, उधर मोड़ा। “अम्मा, यह वाला काम मेरी उँगलियों का!”
  en: |-
    Lasya’s Amma is a nurse. It is just the two of them at home.

    Lasya counted Amma’s jobs. Making idlis, one. Plaiting hair, two. Going to the hospital, three. Soon all ten fingers were used up!

    Now Amma was folding clothes. Lasya’s cartoon was about to start.

    She picked up a towel. Fold this side, fold that side. “Amma, this job is for my fingers!”
verse:
  devanagari: माता गुरुतरा भूमेः ।
  translit: mātā gurutarā bhūmeḥ
  wordMeanings:
    - word: माता
      hi: माँ
      en: a mother
    - word: गुरुतरा
      hi: अधिक भारी, बढ़कर
      en: weightier, greater
    - word: भूमेः
      hi: धरती से
      en: than the earth
  meaning:
    hi: माँ धरती से भी बढ़कर है।
    en: A mother is greater even than the earth.
  source:
    hi: महाभारत, वनपर्व 297.41 (समीक्षित संस्करण)
    en: Mahabharata, Vana Parva 297.41 (critical edition)
  edition: BORI critical edition, 3.297.41a (Yudhishthira's answer to the Yaksha)
practice:
  hi: आज मुझे घर के एक काम में हाथ बँटाना है।
  en: Today I will help with one job at home.
homeTask:
  hi: किसी बड़े के साथ बैठकर तीन कपड़े तह करो।
  en: Fold three pieces of clothing with a grown-up.
questions:
  - key: q1
    prompt:
      hi: लास्या की अम्मा की तरह तुम्हारी माँ थकी हैं। धुले कपड़े पड़े हैं। मदद कैसे होगी?
      en: Like Lasya’s Amma, your mother is tired. The clean washing is waiting. What would help?
    options:
      - hi: कपड़े तह करना
        en: Help fold the clothes
        picture: fold-clothes
      - hi: टीवी देखते रहना
        en: Keep watching television
        picture: watch-tv
      - hi: फ़ोन चलाते रहना
        en: Play on the phone
        picture: play-phone
    correctIndex: 0
    explanation:
      hi: मिलकर करने से माँ का काम हल्का होता है।
      en: Sharing the job makes Mother’s work lighter.
  - key: q2
    prompt:
      hi: “माता गुरुतरा भूमेः।” धरती से भी बढ़कर कौन है?
      en: “Mata gurutara bhumeh.” Who is greater even than the earth?
    options:
      - hi: सूरज
        en: The sun
        picture: sun
      - hi: चाँद
        en: The moon
        picture: moon
      - hi: माँ
        en: Mother
        picture: mother
    correctIndex: 2
    explanation:
      hi: इसका अर्थ है, माँ धरती से भी बढ़कर है।
      en: It means that a mother is greater even than the earth.
  - key: q3
    prompt:
      hi: माँ घर साफ़ कर रही हैं। तुम्हारे खिलौने बिखरे हैं। क्या करना ठीक है?
      en: Mother is cleaning. Your toys are all over the floor. What should you do?
    options:
      - hi: बिखरे छोड़ देना
        en: Leave them lying about
        picture: leave-toys
      - hi: खिलौने समेटना
        en: Put all the toys away
        picture: tidy-toys
      - hi: बाहर भाग जाना
        en: Run outside
        picture: run-away
    correctIndex: 1
    explanation:
      hi: अपने खिलौने खुद समेटने से माँ का एक काम कम होता है।
      en: Tidying your own toys leaves Mother one job fewer.
