topicId: 7
order: 1
title:
  hi: दो खदानें
  en: Two pits
pictureDescription:
  hi: अंजलि और उसके पिता एक उजड़ी खदान और फिर से हरी हुई ज़मीन के बीच खड़े हैं।
  en: Anjali and her father stand between an abandoned pit and land that has been replanted.
story:
  hi: |-
    निबंध प्रतियोगिता कोयला कंपनी करवा रही थी। विषय था, खनन से विकास, और इनाम था साल भर की फ़ीस। धनबाद में अंजलि के घर का चूल्हा उसी कोयले से जलता था। पापा बाईस साल से खदान में थे।

    “लिखने से पहले देख ले,” उन्होंने कहा और उसे दो जगह ले गए। पहली खदान बरसों से खुली पड़ी थी। काला गड्ढा, दरकी ज़मीन, और पास की बस्ती में सूखा कुआँ। दूसरी को भरकर ऊपर मिट्टी बिछाई गई थी। वहाँ बाँस और शीशम खड़े थे।

    “यहाँ कभी सखुए का जंगल था,” पापा बोले। “वैसा तो नहीं लौटा। पर चिड़ियाँ आ गई हैं।”

    “और पहली वाली किसने खोदी थी?”

    वे कुछ देर चुप रहे। “दोनों में मैं था।”

    सिर्फ़ हरी वाली के बारे में लिखती, तो एक शब्द भी झूठ न होता और इनाम शायद मिल जाता। उसने दोनों के बारे में लिखा। लिखा कि मेरी पढ़ाई इसी कोयले से चलती है, इसलिए उस गड्ढे का कुछ कर्ज़ मुझ पर भी है, और खुदाई तब तक पूरी न मानी जाए जब तक ज़मीन लौटा न दी जाए। भेजने से पहले पापा को पढ़ाया। उन्होंने बस कुएँ वाली बस्ती का नाम ठीक किया।

    इनाम किसी और को मिला। पापा ने निबंध की एक प्रति माँगी और अगली यूनियन बैठक में ले गए।
  en: |-
    The coal company was running the essay contest. The subject was mining and progress, and the prize was a year’s fees. Coal paid for everything in Anjali’s home in Dhanbad. Her father had been a miner for twenty-two years.

    “Look before you write,” he said, and took her to two places. The first mine had been left open: a black pit, cracked ground, a dry well in the settlement nearby. The second had been filled and covered with soil. Bamboo and young trees stood on it.

    “This was old forest once,” he said. “That hasn’t come back. But the birds have.”

    “And who dug the first one?”

    He took a while to answer. “I worked in both.”

    If she described only the green one, every word would be true, and she might win. She described both. She wrote that coal had paid for her schooling, so part of that pit’s debt was hers, and that no mine should count as finished until the land was restored. She showed her father first. He corrected only the name of the settlement.

    Someone else won. Her father asked for a copy, and took it to his next union meeting.
verse:
  devanagari: |-
    यत्ते भूमे विखनामि क्षिप्रं तदपि रोहतु ।
    मा ते मर्म विमृग्वरि मा ते हृदयमर्पिपम् ॥
  translit: |-
    yatte bhūme vikhanāmi kṣipraṃ tadapi rohatu
    mā te marma vimṛgvari mā te hṛdayamarpipam
  wordMeanings:
    - word: यत्
      hi: जो कुछ
      en: whatever
    - word: ते
      hi: तुम्हारा
      en: of yours
    - word: भूमे
      hi: हे भूमि
      en: O Earth
    - word: विखनामि
      hi: मैं खोदूँ
      en: I dig up
    - word: क्षिप्रम्
      hi: शीघ्र
      en: quickly
    - word: तत्
      hi: वह
      en: that
    - word: अपि
      hi: फिर से (रोहतु के साथ)
      en: over again (with rohatu)
    - word: रोहतु
      hi: उग आए, भर जाए
      en: may it grow
    - word: मा
      hi: न
      en: may I not
    - word: ते
      hi: तुम्हारे
      en: your
    - word: मर्म
      hi: मर्मस्थल को
      en: vital spot
    - word: विमृग्वरि
      hi: हे पवित्र करने वाली
      en: O purifying one
    - word: मा
      hi: न
      en: may I not
    - word: ते
      hi: तुम्हारे
      en: your
    - word: हृदयम्
      hi: हृदय को
      en: heart
    - word: अर्पिपम्
      hi: मैं चोट पहुँचाऊँ
      en: pierce, wound
  meaning:
    hi: हे भूमि, मैं तुम्हारा जो भी भाग खोदूँ, वह शीघ्र ही फिर हरा-भरा हो जाए। हे पवित्र करने वाली, मैं न तुम्हारे मर्म को चोट पहुँचाऊँ, न तुम्हारे हृदय को।
    en: Whatever I dig up from you, O Earth, may it quickly grow back. O purifying one, may I never pierce your vital spots, nor your heart.
  source:
    hi: अथर्ववेद 12.1.35 (भूमिसूक्त)
    en: Atharvaveda 12.1.35 (Bhumi Sukta)
  edition: Shaunaka recension
  context:
    hi: अथर्ववेद के बारहवें कांड का पहला सूक्त भूमिसूक्त कहलाता है। उसके तिरसठ मंत्र धरती की स्तुति करते हैं, और उसी में कहा गया है कि भूमि माता है और मैं उसका पुत्र हूँ। यह मंत्र मानकर चलता है कि मनुष्य खोदेगा। प्रार्थना यह है कि खोदा हुआ फिर उग आए और चोट गहरी न हो।
    en: The first hymn of the twelfth book of the Atharvaveda is called the Bhumi Sukta. Its sixty-three verses praise the Earth, and one declares, “Earth is my mother, I am her son.” This verse accepts that people will dig. It prays that what is dug may grow back, and that the wound may not go deep.
reflection:
  hi: तुम्हारी कौन-सी सुविधा की कीमत कोई ऐसी जगह चुका रही है जिसे तुमने कभी देखा नहीं? तुम उसे क्या लौटा सकते हो?
  en: Which of your comforts is paid for by a place you have never seen? What could you give back?
practice:
  hi: आज मुझे पता करना है कि मेरी रोज़ की एक चीज़ धरती से कैसे निकलती है, और उसकी बरबादी घटानी है।
  en: Today I will find out how one thing I use is taken from the earth, and waste less of it.
homeTask:
  hi: घर के पुराने फ़ोन, तार और चार्जर इकट्ठे करो और पास का ई-कचरा संग्रह केंद्र खोजो।
  en: Gather old phones, cables and chargers at home, and find the nearest e-waste collection point.
questions:
  - key: q1
    prompt:
      hi: अंजलि ने एक उजड़ी और एक फिर से हरी की गई खदान देखी। निबंध में सिर्फ़ हरी वाली का ज़िक्र क्यों गलत होता?
      en: Anjali sees one abandoned mine and one restored mine. Why would it be wrong to report only the restored one?
    options:
      - hi: बाकी पड़ा नुकसान छिप जाता
        en: It would hide unrepaired damage
      - hi: खदान पर पेड़ उग ही नहीं सकते
        en: Trees cannot grow on an old mine
      - hi: खनन से किसी को लाभ नहीं होता
        en: Mining brings nobody any benefit
      - hi: निबंध बहुत छोटा रह जाता
        en: The essay would be too short
    correctIndex: 0
    explanation:
      hi: हर वाक्य सच होने पर भी आधी तस्वीर उस ज़मीन को भुला देती जिसे अभी सुधारना है।
      en: Even with every sentence true, half the picture would erase the land still awaiting repair.
  - key: q2
    prompt:
      hi: “यत्ते भूमे विखनामि” में खोदी हुई भूमि के लिए क्या प्रार्थना है?
      en: In “yat te bhūme vikhanāmi”, what is the prayer for ground that has been dug?
    options:
      - hi: उसमें से और धन निकले
        en: That it may yield more riches
      - hi: वह जल्दी ही फिर से हरी हो जाए
        en: That it may quickly grow green again
      - hi: वह खोदने वाले की हो जाए
        en: That the digger may own it
      - hi: उसे कोई और न खोदे
        en: That no one else may dig it
    correctIndex: 1
    explanation:
      hi: “क्षिप्रं तदपि रोहतु”, यानी वह भी शीघ्र फिर उग आए।
      en: “Kṣipraṃ tad api rohatu” means may that quickly grow again.
  - key: q3
    prompt:
      hi: भूमिसूक्त धरती के “मर्म” को चोट न पहुँचाने की बात करता है। आज इसका सबसे सही उदाहरण क्या है?
      en: The Bhumi Sukta prays not to pierce Earth’s “marma”, her vital spots. What best reflects this today?
    options:
      - hi: खेत में कभी हल न चलाना
        en: Never ploughing any field
      - hi: गाँव के जलस्रोत पर खुदाई न करना
        en: Not digging at a village’s spring
      - hi: खुदाई को ऊँची दीवार के पीछे छिपा देना
        en: Screening a quarry with a high wall
      - hi: खुदाई सिर्फ़ रात में करना
        en: Digging only during the night
    correctIndex: 1
    explanation:
      hi: मंत्र हर खुदाई को नहीं रोकता। वह उस चोट से बचने को कहता है जिससे जीवन का आधार ही टूट जाए।
      en: The verse does not forbid all digging. It warns against wounding what life depends on.
  - key: q4
    prompt:
      hi: स्कूल की नई इमारत के लिए मैदान का एक हिस्सा खुदेगा। धरती के प्रति ज़िम्मेदार योजना कौन-सी है?
      en: Part of the school grounds must be dug up for a building. Which plan treats the land responsibly?
    options:
      - hi: पूरा मैदान साफ़ करके नकली घास बिछाना
        en: Clear it all and lay artificial grass
      - hi: मलबा पास के तालाब में भर देना
        en: Tip the rubble into a nearby pond
      - hi: कम खोदना और मिट्टी बचाकर फिर रोपना
        en: Dig less, save the topsoil, replant
      - hi: उद्घाटन के दिन किराए के गमले सजा देना
        en: Hire potted plants for the opening day
    correctIndex: 2
    explanation:
      hi: ज़रूरत भर लेना और फिर उगने की व्यवस्था करना, दोनों ज़िम्मेदारी के हिस्से हैं।
      en: Responsibility means both taking only what is needed and providing for regrowth.
